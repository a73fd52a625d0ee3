/** A list of `length` things, each made from its index. */
export const several = (length, make) => Array.from({ length }, (_, index) => make(index));
