import { type ClassValue, clsx } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

import { tailwindPreset } from './tailwind-preset'

const { fontSize, borderRadius } = tailwindPreset.theme.extend

const mergeClasses = extendTailwindMerge({
	extend: {
		theme: { borderRadius: Object.keys(borderRadius) },
		classGroups: { 'font-size': [{ text: Object.keys(fontSize) }] }
	}
})

/** Joins class names. Of two classes that set the same property, the later one is kept. */
export function cn(...classNames: ClassValue[]): string {
	return mergeClasses(clsx(classNames))
}
