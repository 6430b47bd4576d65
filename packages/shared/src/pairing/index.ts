export { rotationPlanSchema, type RotationPlan } from "./plan.ts";
export { searchRotation } from "./searchRotation.ts";
export type { Matchup, RotationDraw, RotationPlayer, RotationRequest } from "./types.ts";
