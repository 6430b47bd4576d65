export const ROLES = ["nobody", "stranger", "player", "host"];
export const OK = "ok";

const answers = (...each) => Object.fromEntries(ROLES.map((role, index) => [role, each[index]]));

// What each of ROLES is answered, in that order. Whoever may not see a thing is told that it does not exist.
export const ANYONE = answers(OK, OK, OK, OK);
export const SIGNED_IN = answers(401, OK, OK, OK);
export const MEMBERS = answers(401, 404, OK, OK);
export const HOST = answers(401, 404, 403, OK);
/** For a thing that anyone signed in may see. */
export const HOST_OF_PUBLIC = answers(401, 403, 403, OK);
/** For a thing that only its owner may see. */
export const OWNER = answers(401, 404, 404, OK);
export const PLAYER = answers(401, 404, OK, 404);
