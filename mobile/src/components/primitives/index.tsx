import type { JSXElementConstructor } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { BoxProps, TappableProps, WordsProps } from './props';

/** A View that is only drawn. One that is measured or takes a gesture stays a View. */
export const Box: JSXElementConstructor<BoxProps> = View;

/** A Pressable that only takes a tap. */
export const Tappable: JSXElementConstructor<TappableProps> = Pressable;

/** The Text inside AppText. */
export const Words: JSXElementConstructor<WordsProps> = Text;
