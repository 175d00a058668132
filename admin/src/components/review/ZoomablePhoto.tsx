import { useQueryClient } from '@tanstack/react-query'
import { ImageOff, RotateCw, ZoomIn, ZoomOut } from 'lucide-react'
import { type PointerEvent, type ReactElement, useRef, useState } from 'react'
import { flushSync } from 'react-dom'
import { useTranslation } from 'react-i18next'

import { cn } from '@core/design/cn'

import { Button, EmptyState, IconButton } from '@admin/components/ui'
import { useShortcuts } from '@admin/hooks/useShortcuts'

const ZOOM_LEVELS = [1, 1.5, 2.25, 3.5, 5]
const PRIMARY_BUTTON_MASK = 1

function scrollByDrag(event: PointerEvent): void {
	if (event.pointerType === 'mouse' && event.buttons === PRIMARY_BUTTON_MASK) {
		event.currentTarget.scrollBy(-event.movementX, -event.movementY)
	}
}

export function ZoomablePhoto({ url, label }: { url: string; label: string }): ReactElement {
	const { t } = useTranslation(['console', 'common'])
	const queryClient = useQueryClient()
	const viewportRef = useRef<HTMLDivElement>(null)
	const [zoom, setZoom] = useState(1)
	const [rotationDegrees, setRotationDegrees] = useState(0)
	const [hasFailed, setHasFailed] = useState(false)
	const hasSwappedAxes = rotationDegrees % 180 !== 0

	/** Keeps the point at the centre of the viewport in place. */
	function changeZoom(levelOffset: number): void {
		const nextZoom = ZOOM_LEVELS[ZOOM_LEVELS.indexOf(zoom) + levelOffset]
		const viewport = viewportRef.current
		if (!nextZoom || !viewport) return

		const { scrollLeft, scrollTop, clientWidth, clientHeight } = viewport
		const scaleOffset = (offset: number, length: number): number =>
			((offset + length / 2) * nextZoom) / zoom - length / 2
		flushSync(() => setZoom(nextZoom))
		viewport.scrollTo(
			scaleOffset(scrollLeft, clientWidth),
			scaleOffset(scrollTop, clientHeight)
		)
	}

	function rotatePhoto(): void {
		setRotationDegrees(degrees => (degrees + 90) % 360)
	}

	/** The URL may have expired, so the record that holds it is fetched again. */
	async function reloadPhoto(): Promise<void> {
		await queryClient.invalidateQueries()
		setHasFailed(false)
	}

	useShortcuts({ Equal: () => changeZoom(1), Minus: () => changeZoom(-1), KeyT: rotatePhoto })

	if (hasFailed) {
		return (
			<EmptyState
				icon={ImageOff}
				tone='warning'
				title={t('photo.failed')}
				action={<Button variant='tinted' label={t('common:retry')} onClick={reloadPhoto} />}
			/>
		)
	}
	return (
		<div className='relative min-h-72 flex-1 overflow-hidden rounded-control bg-surface-elevated'>
			<div
				ref={viewportRef}
				tabIndex={0}
				onPointerMove={scrollByDrag}
				className={cn(
					'absolute inset-0 select-none overflow-auto -outline-offset-2',
					zoom > 1 && 'cursor-grab active:cursor-grabbing'
				)}
			>
				<div
					className='flex items-center justify-center overflow-hidden p-6 [container-type:size]'
					style={{ width: `${zoom * 100}%`, height: `${zoom * 100}%` }}
				>
					<img
						src={url}
						alt={label}
						draggable={false}
						onError={() => setHasFailed(true)}
						className={cn(
							'max-w-none shrink-0 object-contain',
							hasSwappedAxes ? 'h-[100cqw] w-[100cqh]' : 'size-full'
						)}
						style={{ rotate: `${rotationDegrees}deg` }}
					/>
				</div>
			</div>
			<div className='absolute right-2.5 top-2.5 flex rounded-full bg-surface-elevated'>
				<IconButton icon={ZoomIn} label={t('photo.zoomIn')} onClick={() => changeZoom(1)} />
				<IconButton
					icon={ZoomOut}
					label={t('photo.zoomOut')}
					onClick={() => changeZoom(-1)}
				/>
				<IconButton icon={RotateCw} label={t('photo.rotate')} onClick={rotatePhoto} />
			</div>
		</div>
	)
}
