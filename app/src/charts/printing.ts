import { createContext } from 'react';

/** True while a view is rendered for paper: tables show every row, and controls are left out. */
export const IsPrintingContext = createContext(false);
