/** Figures that reach anyone but an admin come only from groups of this many landings or more. */
export const MIN_GROUP_SIZE = 10;
