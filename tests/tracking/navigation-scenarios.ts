import { createRoute, WorkoutSimulation } from "./workout-simulation";

export const SQUARE = "0,0 0,600 600,600 600,0 0,0";
export const LOLLIPOP = "0,0 0,500 -300,800 0,1100 300,800 0,500 0,0";
export const FIGURE_EIGHT = "0,0 400,400 400,-400 -400,400 -400,-400 0,0";
export const OUT_AND_BACK = "0,0 0,500 400,500 0,500 0,0";
export const STATUS_KINDS = [
  "offRoute",
  "backOnRoute",
  "wrongWay",
  "directionChanged",
  "arrived",
];

export function startRoute(routePath, { getElevationM, ...options } = {}) {
  return new WorkoutSimulation({
    route: createRoute(routePath, {
      activity: options.activity,
      getElevationM,
    }),
    path: routePath,
    ...options,
  });
}

export function getFinalPrompts(workout) {
  return workout.getPrompts("turn").filter(({ stage }) => stage === "final");
}

export function getFinalActions(workout) {
  return getFinalPrompts(workout).map(({ turns }) => turns[0].action);
}
