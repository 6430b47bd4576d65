export { searchRotation } from "./searchRotation.ts";
export { rotationPlanSchema } from "./types.ts";
export type { Matchup, RotationDraw, RotationPlan, RotationPlayer, RotationRequest } from "./types.ts";
