// Each health library binds its native module on import, so each platform's bundle holds only its own.
export { healthConnectStore as nativeHealthStore } from "./health-connect";
