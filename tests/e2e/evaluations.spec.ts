import type { Browser } from '@playwright/test'
import { readFile } from 'node:fs/promises'
import writeWorkbook from 'write-excel-file/node'

import { createId } from '@core/id'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { createModerator } from '@tests/support/accounts'
import { importRows } from '@tests/support/evaluations'

import { openApp } from './support/app'
import { clickButton, findSeriousViolations, openConsole } from './support/console'
import { expect, test } from './support/test'

const LATEST_SEEDED_YEAR = new Date().getUTCFullYear() - 1
const HEADER = 'year,hospital,specialty,hours,education,welfare,safety,respondents,summary'

async function openImportDialog(browser: Browser) {
	const page = await openConsole(browser, { path: '/evaluations' })
	await clickButton(page, 'Import file')
	return page
}

async function chooseFile(browser: Browser, name: string, buffer: Buffer) {
	const page = await openImportDialog(browser)
	await page.getByLabel('Choose a file').setInputFiles({ name, buffer, mimeType: '' })
	return page
}

test('console: an imported evaluation file appears in the app', async ({ browser }) => {
	const hospitalName = `Gaon ${createId().slice(0, 8)} Hospital`
	const workbook = await writeWorkbook([
		['수련환경 평가 결과'],
		[
			'병원명',
			'전문과목',
			'연도',
			'근무시간',
			'교육',
			'복지',
			'안전',
			'응답자 수',
			'의견 요약'
		],
		[
			hospitalName,
			'병리과',
			LATEST_SEEDED_YEAR,
			3.1,
			4.5,
			3.8,
			4.2,
			42,
			'Slides are reviewed daily.'
		]
	]).toBuffer()
	const page = await chooseFile(browser, 'evaluations.xlsx', workbook)
	await expect(page.getByText('1 row is ready to import.')).toBeVisible()
	expect(await findSeriousViolations(page)).toEqual([])
	await clickButton(page, 'Import')
	await expect(page.getByText('Import finished: 1 added, 0 updated')).toBeVisible()

	const app = await openApp(browser, { account: SEED_ACCOUNTS.student })
	await app.getByRole('tab', { name: 'More' }).click()
	await clickButton(app, 'Evaluations')
	await app.getByPlaceholder('Search hospitals').fill(hospitalName)
	await app.getByRole('button', { name: hospitalName }).click()

	await expect(app.getByText('Slides are reviewed daily.')).toBeVisible()
})

test('console: a Korean Windows file is read once its encoding is chosen', async ({ browser }) => {
	// The first syllable is in code page 949 but not in plain EUC-KR.
	const csv = Buffer.from(
		`${HEADER}\n2005,\x8C\x63\xBA\xB4\xBF\xF8,Pathology,3,3,3,3,9,`,
		'latin1'
	)
	const page = await chooseFile(browser, 'evaluations.csv', csv)
	await expect(page.getByText('This file is not UTF-8 text.')).toBeVisible()

	await page.getByLabel('CSV encoding').selectOption('euc-kr')

	await expect(page.getByText('똠병원')).toBeVisible()
})

test('console: an interrupted import continues from the first unsaved row', async ({ browser }) => {
	const rows = Array.from({ length: 101 }, () => `2005,${createId()},Pathology,3,3,3,3,2,`)
	const page = await chooseFile(
		browser,
		'evaluations.csv',
		Buffer.from([HEADER, ...rows].join('\n'))
	)
	let batchCount = 0
	await page.route('**/handleContentRequest', route => {
		const isBatch = route.request().postData()?.includes('importEvaluations')
		return isBatch && ++batchCount === 2
			? route.fulfill({ json: { error: { status: 'UNAVAILABLE' } } })
			: route.fallback()
	})
	await clickButton(page, 'Import')
	await expect(page.getByText('100 of 101 rows saved')).toBeVisible()

	await clickButton(page, 'Continue')

	await expect(page.getByText('Import finished: 101 added, 0 updated')).toBeVisible()
})

test('console: an evaluation edited to five respondents is published', async ({ browser }) => {
	const hospitalName = `Raon ${createId().slice(0, 8)} Hospital`
	await importRows(await createModerator(createDevServerContext()), [
		{ hospitalName, year: LATEST_SEEDED_YEAR, specialty: 'pathology', respondentCount: 4 }
	])
	const page = await openConsole(browser, { path: '/evaluations' })
	await page.getByRole('searchbox').fill(hospitalName)
	await page.getByRole('button', { name: `Edit ${hospitalName}` }).click()
	await page.getByRole('spinbutton', { name: 'Respondents' }).fill('5')
	expect(await findSeriousViolations(page)).toEqual([])

	await clickButton(page, 'Save')

	await expect(
		page.getByRole('row', { name: hospitalName }).getByText('Published', { exact: true })
	).toBeVisible()
})

test('console: the downloaded template is accepted once it has a row', async ({ browser }) => {
	const page = await openImportDialog(browser)
	const downloadEvent = page.waitForEvent('download')
	await clickButton(page, 'Download template')
	const template = await readFile(await (await downloadEvent).path(), 'utf8')

	await page.getByLabel('Choose a file').setInputFiles({
		name: 'evaluations.csv',
		mimeType: 'text/csv',
		buffer: Buffer.from(`${template}\r\n2005,Gaon Hospital,Pathology,3,3,3,3,9,`)
	})

	await expect(page.getByText('1 row is ready to import.')).toBeVisible()
})

test('console: an added evaluation is listed until it is deleted', async ({ browser }) => {
	const hospitalName = `Maru ${createId().slice(0, 8)} Hospital`
	const page = await openConsole(browser, { path: '/evaluations' })
	await page.getByRole('searchbox').fill(hospitalName)
	await clickButton(page, 'Add evaluation')
	const dialog = page.getByRole('dialog')
	await dialog.getByLabel('Hospital').fill(hospitalName)
	await dialog.getByLabel('Specialty').selectOption('Pathology')
	await dialog.getByLabel('Year').fill(String(LATEST_SEEDED_YEAR))
	for (const label of ['Respondents', 'Working hours', 'Education', 'Welfare', 'Safety']) {
		await dialog.getByLabel(label).fill('5')
	}
	await clickButton(dialog, 'Save')

	await page.getByRole('button', { name: `Edit ${hospitalName}` }).click()
	await clickButton(dialog, 'Delete')
	await clickButton(page.getByRole('alertdialog'), 'Delete')

	await expect(page.getByText('Evaluation deleted')).toBeVisible()
	await expect(page.locator('tr', { hasText: hospitalName })).toHaveCount(0)
})
