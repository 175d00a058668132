import { type VariantProps, cva } from 'class-variance-authority'
import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { cn } from '@core/design/cn'
import { TONE_TEXT_CLASSES, type Tone } from '@core/design/tones'

/** The colour of a text or an icon. */
export type ContentTone = Tone | 'default' | 'muted' | 'onPrimary'

const getTextClasses = cva('', {
	variants: {
		variant: {
			display: 'font-bold text-display',
			title: 'font-bold text-title',
			headline: 'font-semibold text-headline',
			body: 'font-normal text-body',
			secondary: 'font-normal text-secondary',
			label: 'font-semibold text-label',
			caption: 'font-normal text-caption',
			overline: 'font-semibold text-caption uppercase tracking-[1px]',
			micro: 'font-normal text-micro'
		},
		weight: { regular: 'font-normal', semibold: 'font-semibold', bold: 'font-bold' },
		tone: {
			...TONE_TEXT_CLASSES,
			default: 'text-foreground',
			muted: 'text-foreground-muted',
			onPrimary: 'text-on-primary'
		}
	},
	defaultVariants: { variant: 'body', tone: 'default' }
})

export type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>

/** A nested `Text` inherits nothing: give it its parent's `variant`. */
export function Text({ variant, weight, tone, className, ...props }: TextProps): ReactElement {
	return (
		<NativeText
			lineBreakStrategyIOS='hangul-word'
			maxFontSizeMultiplier={2}
			className={cn(getTextClasses({ variant, weight, tone }), className)}
			{...props}
		/>
	)
}
