import type { Engine } from "@/engine/engine";
import type { Platform } from "@/platform/platform";
import { createRequiredContext } from "./required-context";

export type Services = { engine: Engine; platform: Platform };

const [ServicesContext, useServices] =
  createRequiredContext<Services>("ServicesContext");

export { ServicesContext };
export const useEngine = () => useServices().engine;
export const usePlatform = () => useServices().platform;
