export { rotationPlanSchema } from "./plan.ts";
export { searchRotation } from "./searchRotation.ts";
export type { Matchup, RotationPlayer } from "./types.ts";
