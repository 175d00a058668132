import { pressButton } from './support/controls'
import { stallRequests } from './support/requests'
import { signInToConsole } from './support/sign-in'
import { consoleTest, expect } from './support/test'

const CSV = `연도,병원명,전문과목,근무시간,교육,복지,안전,응답자 수,의견 요약
2026,Hanbit University Hospital,외과,3.1,4.5,3.8,4.2,42,Plenty of supervised operating time from the second year.
2026,하늘대학교병원,내과,2.4,4.4,3.1,3.7,51,증례가 다양하고 교수진의 지도가 꼼꼼합니다.
2026,Daon Hospital,병리과,3.9,3,2.8,3.2,3,`

consoleTest('evaluation editor and import', async ({ page, t, capture }) => {
	await signInToConsole(page, '/evaluations')
	await page.getByRole('table').getByRole('button').first().click()
	await capture('edit')
	await page.keyboard.press('Escape')

	async function chooseFile(content, tableName) {
		await page
			.getByLabel(t('consoleEvaluations:import.chooseFile'))
			.setInputFiles({ name: '2026.csv', mimeType: 'text/csv', buffer: Buffer.from(content) })
		await expect(page.getByRole('table', { name: tableName })).toBeVisible()
	}

	await pressButton(page, t('consoleEvaluations:import.open'))
	await capture('import')
	await chooseFile(
		CSV.replace('4.5', '45').replace('내과', '순환기').replace('2.8', ''),
		t('consoleEvaluations:import.issues')
	)
	await capture('import-errors')
	await chooseFile(CSV, t('consoleEvaluations:import.preview'))
	await capture('import-preview')
	await stallRequests(page)
	await pressButton(page, t('consoleEvaluations:import.submit'))
	await capture('import-progress')
})
