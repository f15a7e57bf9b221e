import { createContext } from "react";

/** A context and not a prop, so that a new query renders a row's texts and not the whole row. */
export const SearchTermsContext = createContext<string[]>([]);
