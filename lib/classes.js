import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names; where two set the same property, the later one wins. */
export const classes = (...names) => twMerge(clsx(names));
