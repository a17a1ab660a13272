export { healthKitStore as nativeHealthStore } from "./health-kit";
