import { account } from "./account";
import { build } from "./build";
import { common } from "./common";
import { goals } from "./goals";
import { health } from "./health";
import { live } from "./live";
import { map } from "./map";
import { routes } from "./routes";
import { schedule } from "./schedule";
import { speech } from "./speech";
import { training } from "./training";
import { workout } from "./workout";

export const en = {
  account,
  build,
  common,
  goals,
  health,
  live,
  map,
  routes,
  schedule,
  speech,
  training,
  workout,
};
