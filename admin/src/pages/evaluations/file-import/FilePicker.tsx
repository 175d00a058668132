import { FileSpreadsheet } from 'lucide-react'
import type { ChangeEvent, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LIMITS } from '@core/limits'

import { IconTile } from '@admin/components/ui'

interface FilePickerProps {
	fileName: string | undefined
	onSelect(file: File): void
}

/** The transparent input covers the box, so a file can also be dropped on it. */
export function FilePicker({ fileName, onSelect }: FilePickerProps): ReactElement {
	const { t } = useTranslation('consoleEvaluations')

	function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
		const file = target.files?.[0]
		if (file) onSelect(file)
		// Otherwise, choosing the same file again after correcting it would raise no event.
		target.value = ''
	}

	return (
		<div className='relative flex min-w-0 flex-1 basis-72 items-center gap-3 rounded-card border border-dashed p-3.5 ring-primary-text hover:bg-surface-elevated has-[:focus-visible]:ring-2'>
			<IconTile icon={FileSpreadsheet} />
			<div className='min-w-0'>
				<p className='truncate font-semibold'>{fileName ?? t('import.chooseFile')}</p>
				<p className='text-caption text-foreground-muted'>
					{t('import.fileHint', { total: LIMITS.importRowCount })}
				</p>
			</div>
			<input
				type='file'
				accept='.xlsx,.csv,.tsv,.txt'
				aria-label={t('import.chooseFile')}
				onChange={handleChange}
				className='absolute inset-0 size-full cursor-pointer opacity-0'
			/>
		</div>
	)
}
