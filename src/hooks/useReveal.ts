import {createContext, useContext} from 'react';
import type {View} from 'react-native';

export type Reveal = (view: View | null) => void;

export const RevealContext = createContext<Reveal>(() => {});

/** Scrolls a view into sight, and keeps it there when the keyboard takes room. */
export const useReveal = (): Reveal => useContext(RevealContext);
