import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'

import { MARK } from '@core/design/mark'

export function LogoMark({ size = 38 }: { size?: number }): ReactElement {
	const borderRadius = (size * MARK.cornerRadius) / MARK.viewBoxSize
	return (
		<LinearGradient
			aria-hidden
			colors={MARK.gradient}
			start={{ x: 0, y: 0 }}
			end={{ x: 1, y: 1 }}
			style={{ width: size, height: size, borderRadius }}
		>
			<Svg width={size} height={size} viewBox={`0 0 ${MARK.viewBoxSize} ${MARK.viewBoxSize}`}>
				<Path
					d={MARK.path}
					fill='none'
					stroke={MARK.strokeColor}
					strokeWidth={MARK.strokeWidth}
					strokeLinecap='round'
					strokeLinejoin='round'
				/>
			</Svg>
		</LinearGradient>
	)
}
