import { account } from "./account";
import { build } from "./build";
import { common } from "./common";
import { live } from "./live";
import { map } from "./map";
import { routes } from "./routes";
import { speech } from "./speech";
import { training } from "./training";
import { workout } from "./workout";

export const en = {
  account,
  build,
  common,
  live,
  map,
  routes,
  speech,
  training,
  workout,
};
