import { Download } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner'

import { useErrorMessage } from '@core/hooks/useErrorMessage'

import { Button, Dialog, Notice, ProgressBar, Select, Skeleton } from '@admin/components/ui'
import { useDiscardGuard } from '@admin/hooks/useDiscardGuard'
import { downloadCsv } from '@admin/services/csv-file'

import { FilePicker } from './FilePicker'
import { IssueList } from './IssueList'
import { RowPreview } from './RowPreview'
import { COLUMNS } from './columns'
import type { ParseRequest } from './parse-evaluation-file'
import type { CsvEncoding } from './read-sheets'
import { useParsedFile } from './useParsedFile'
import { type UploadProgress, useRowUpload } from './useRowUpload'

const CSV_ENCODINGS: CsvEncoding[] = ['utf-8', 'euc-kr']

export function ImportDialog({ onClose }: { onClose(): void }): ReactElement {
	const { t } = useTranslation(['consoleEvaluations', 'common'])
	const getErrorMessage = useErrorMessage()
	const [encoding, setEncoding] = useState<CsvEncoding>('utf-8')
	const parsedFile = useParsedFile()
	const upload = useRowUpload()
	useDiscardGuard(upload.isPending)

	const file = parsedFile.variables?.file
	const { rows = [], issues = [] } = parsedFile.data ?? {}
	const progressText = t('import.progress', { savedCount: upload.savedCount, total: rows.length })

	function parseFile(request: ParseRequest): void {
		upload.resetUpload()
		parsedFile.mutate(request)
	}

	function changeEncoding(nextEncoding: CsvEncoding): void {
		setEncoding(nextEncoding)
		if (file) parseFile({ file, encoding: nextEncoding })
	}

	function finishImport({ savedCount, createdCount }: UploadProgress): void {
		toast.success(
			t('import.finished', { createdCount, updatedCount: savedCount - createdCount })
		)
		onClose()
	}

	return (
		<Dialog
			size='lg'
			title={t('import.title')}
			description={t('import.description')}
			onClose={() => {
				if (!upload.isPending) onClose()
			}}
			footer={
				<>
					{upload.error && (
						<Notice
							tone='danger'
							message={getErrorMessage(upload.error)}
							className='w-full'
						/>
					)}
					{(upload.isPending || upload.error) && (
						<div className='w-full space-y-1.5 pb-1'>
							<p className='text-label tabular-nums'>{progressText}</p>
							<ProgressBar
								label={progressText}
								fraction={upload.savedCount / rows.length}
							/>
						</div>
					)}
					<Button
						variant='ghost'
						icon={Download}
						label={t('import.downloadTemplate')}
						onClick={() =>
							downloadCsv(t('import.templateName'), [
								COLUMNS.map(column => t(`columns.${column}`))
							])
						}
						className='mr-auto'
					/>
					<Button
						variant='secondary'
						label={t('common:cancel')}
						disabled={upload.isPending}
						onClick={onClose}
					/>
					<Button
						label={upload.error ? t('common:continue') : t('import.submit')}
						disabled={rows.length === 0}
						isLoading={upload.isPending}
						onClick={() => upload.uploadRows(rows, finishImport)}
					/>
				</>
			}
		>
			<div className='flex flex-col gap-3'>
				<fieldset
					disabled={upload.isPending}
					className='flex min-w-0 flex-wrap items-end gap-4'
				>
					<FilePicker
						fileName={file?.name}
						onSelect={nextFile => parseFile({ file: nextFile, encoding })}
					/>
					<Select
						label={t('import.encoding')}
						options={CSV_ENCODINGS.map(value => ({
							value,
							label: t(`import.encodings.${value}`)
						}))}
						value={encoding}
						onChange={changeEncoding}
						className='w-64'
					/>
				</fieldset>
				{parsedFile.isPending && <Skeleton count={4} className='h-11' />}
				{parsedFile.error && <Notice tone='danger' message={t('import.readFailed')} />}
				{issues.length > 0 && <IssueList issues={issues} />}
				{rows.length > 0 && <RowPreview rows={rows} />}
			</div>
		</Dialog>
	)
}
