import type { Page } from '@playwright/test'

import { formatCalendarDate } from '@core/i18n/format'
import { getSeoulDate } from '@core/time/seoul-date'

import { clearEmulators } from '@dev/backend/reset-to-seed'
import { openApp } from '@tests/e2e/support/app'
import {
	enterSignInCode,
	openConsole,
	requestSignInCode,
	waitForContent
} from '@tests/e2e/support/console'
import { pickImage } from '@tests/e2e/support/image-picker'
import { createEmailAddress, signInWithCode } from '@tests/e2e/support/sign-in'

import {
	confirmDialog,
	getTextBox,
	openConsoleSection,
	openTab,
	pressButton,
	waitForText
} from './support/controls'
import { restoreSeed, runGrantModerator } from './support/empty-project'
import { expect, test } from './support/test'

const DOCTOR_NAME = 'Seo Jiwon'
const STUDENT_NAME = 'Lim Dahye'
const HOSPITAL_NAME = 'Daon Hospital'
const POST_TITLE = 'What should I read before my first rotation?'
const POSTING_TITLE = 'Intern, surgery'

async function pickOption(page: Page, fieldLabel: string, optionLabel: string) {
	await pressButton(page, new RegExp(`^${fieldLabel}`))
	const option = page.getByRole('radio', { name: optionLabel }).first()
	await option.click()
	await expect(option).toBeHidden()
}

async function submitRegistration(page: Page, name: string) {
	await getTextBox(page, 'Real name').fill(name)
	await pressButton(page, 'Add photo')
	await pickImage(page)
	await page.getByRole('checkbox').click()
	await pressButton(page, 'Submit for review')
	await waitForText(page, 'We are checking your')
}

async function appointModerator({ consolePage, capture }) {
	const email = createEmailAddress()
	await runGrantModerator(email)
	await requestSignInCode(consolePage, email)
	await enterSignInCode(consolePage, email)
	await expect(consolePage.getByRole('heading', { name: 'Overview' })).toBeVisible()
	await waitForContent(consolePage)
	await capture('01-console-overview', consolePage)
}

async function registerMembers({ doctorPage, studentPage, capture }) {
	await signInWithCode(doctorPage, createEmailAddress())
	await getTextBox(doctorPage, 'Licence number').fill('123456')
	await pickOption(doctorPage, 'Specialty', 'Surgery')
	await submitRegistration(doctorPage, DOCTOR_NAME)

	await signInWithCode(studentPage, createEmailAddress())
	await studentPage.getByRole('radio', { name: 'Medical student' }).click()
	await pickOption(studentPage, 'School', 'University')
	await getTextBox(studentPage, 'Student number').fill('2021-10427')
	await submitRegistration(studentPage, STUDENT_NAME)
	await capture('02-student-pending', studentPage)
}

async function approveMembers({ consolePage, doctorPage, studentPage, capture }) {
	await openConsoleSection(consolePage, '/credentials')
	for (const [name, page] of [
		[DOCTOR_NAME, doctorPage],
		[STUDENT_NAME, studentPage]
	]) {
		await expect(consolePage.getByRole('heading', { name, exact: true })).toBeVisible()
		await pressButton(consolePage, 'Approve')
		await confirmDialog(consolePage, 'Approve')
		await waitForText(consolePage, `${name} is approved`)
		await pressButton(page, 'Refresh')
		await waitForText(page, 'No conversations yet — start one')
	}
	await waitForText(consolePage, 'Nobody is waiting')
	await capture('03-console-queue-empty', consolePage)
}

async function exchangeMessages({ doctorPage, studentPage, capture }) {
	const question = 'May I watch an operation this week?'
	const answer = 'Of course. Thursday at eight.'
	await openTab(studentPage, 'Messages')
	await pressButton(studentPage, 'Find a colleague')
	await pressButton(studentPage, new RegExp(DOCTOR_NAME))
	await getTextBox(studentPage, 'Message').fill(question)
	await pressButton(studentPage, 'Send')

	await openTab(doctorPage, 'Messages')
	await doctorPage.getByRole('button', { name: question }).click()
	await getTextBox(doctorPage, 'Message').fill(answer)
	await pressButton(doctorPage, 'Send')
	await waitForText(studentPage, answer)
	await capture('04-conversation', studentPage)
	for (const page of [doctorPage, studentPage]) await pressButton(page, 'Back')
}

async function discussPost({ doctorPage, studentPage, capture }) {
	await openTab(studentPage, 'Community')
	await pressButton(studentPage, /Anonymous board/)
	await waitForText(studentPage, 'No posts yet')
	await capture('05-board-empty', studentPage)
	await pressButton(studentPage, 'Write a post')
	await getTextBox(studentPage, 'Title').fill(POST_TITLE)
	await getTextBox(studentPage, 'Text').fill('I start in surgery next month.')
	await pressButton(studentPage, 'Post anonymously')
	await expect(studentPage.getByRole('button', { name: POST_TITLE })).toBeVisible()
	await pressButton(studentPage, 'Back')

	await openTab(doctorPage, 'Community')
	await pressButton(doctorPage, /Anonymous board/)
	await doctorPage.getByRole('button', { name: POST_TITLE }).click()
	await getTextBox(doctorPage, 'Comment anonymously').fill('Anatomy, the night before each case.')
	await pressButton(doctorPage, 'Send')
	await expect(doctorPage.getByRole('button', { name: 'Reply to Anon 2' })).toBeVisible()
	await capture('06-post', doctorPage)
	await pressButton(doctorPage, 'Back')
	await pressButton(doctorPage, 'Back')
}

async function createClub({ studentPage, capture }) {
	await pressButton(studentPage, 'Create a club')
	await getTextBox(studentPage, 'Name').fill('Suture practice')
	await getTextBox(studentPage, 'Description').fill('Knots and coffee on Wednesdays.')
	await pressButton(studentPage, 'Create club')
	await waitForText(studentPage, 'No posts yet')
	await pressButton(studentPage, 'Back')
	await waitForText(studentPage, 'Suture practice')
	await capture('07-community', studentPage)
}

async function grantRecruiterRights({ consolePage, doctorPage }) {
	await openTab(doctorPage, 'More')
	await pressButton(doctorPage, 'Hire for your hospital')
	await getTextBox(doctorPage, 'Hospital').fill(HOSPITAL_NAME)
	await getTextBox(doctorPage, 'Your position').fill('Head of surgery')
	await pressButton(doctorPage, 'Send request')
	await waitForText(doctorPage, 'We are reviewing your request')

	await openConsoleSection(consolePage, '/recruiters')
	await pressButton(consolePage, 'Approve')
	await confirmDialog(consolePage, 'Approve')
	await pressButton(doctorPage, 'Open the dashboard')
}

async function publishPosting({ doctorPage, studentPage, capture }) {
	const today = formatCalendarDate('en', getSeoulDate(Date.now()), 'full')
	await pressButton(doctorPage, 'Write a posting')
	await getTextBox(doctorPage, 'Title').fill(POSTING_TITLE)
	await pickOption(doctorPage, 'Department', 'Surgery')
	await pickOption(doctorPage, 'Region', 'Seoul')
	await pickOption(doctorPage, 'Hospital size', 'General')
	await getTextBox(doctorPage, 'Salary').fill('Negotiable')
	await pressButton(doctorPage, /^Deadline/)
	await pressButton(doctorPage, new RegExp(`^${today}`))
	await getTextBox(doctorPage, 'Duties').fill('Ward work and assisting in theatre, from March.')
	await getTextBox(doctorPage, 'E-mail').fill('careers@example.com')
	await pressButton(doctorPage, 'Publish')
	await expect(doctorPage.getByRole('button', { name: POSTING_TITLE })).toBeVisible()
	await capture('08-dashboard', doctorPage)

	await openTab(studentPage, 'Calendar')
	await expect(
		studentPage.getByRole('button', { name: new RegExp(`^${today},.*Job deadline`) })
	).toBeVisible()
	await capture('09-calendar', studentPage)
}

async function submitApplication({ studentPage, capture }) {
	await pressButton(studentPage, new RegExp(POSTING_TITLE))
	await pressButton(studentPage, 'Apply')
	await pressButton(studentPage, 'Complete your resume')
	await pressButton(studentPage, 'Add training')
	await getTextBox(studentPage, 'Training hospital').fill('Nuri General Hospital')
	await pressButton(studentPage, 'Done')
	await pressButton(studentPage, 'Save')
	await studentPage.getByRole('checkbox', { name: HOSPITAL_NAME }).click()
	await capture('10-resume', studentPage)
	await pressButton(studentPage, 'Send application')
	await waitForText(studentPage, 'Application sent')
	await pressButton(studentPage, 'Back')
	await openTab(studentPage, 'Jobs')
	await pressButton(studentPage, 'My applications')
	await waitForText(studentPage, 'Submitted')
}

async function inviteToInterview({ doctorPage, studentPage, capture }) {
	const note = 'Thursday at 17:30, third floor'
	await pressButton(doctorPage, new RegExp(POSTING_TITLE))
	await pressButton(doctorPage, new RegExp(STUDENT_NAME))
	await pressButton(doctorPage, 'Change status')
	await doctorPage.getByRole('radio', { name: 'Interview' }).click()
	await doctorPage.getByLabel('Note to the applicant').fill(note)
	await pressButton(doctorPage, 'Update and notify')

	await waitForText(studentPage, note)
	await expect(
		studentPage.getByRole('button', { name: new RegExp(`^${POSTING_TITLE}.*Interview`) })
	).toBeVisible()
	await capture('11-applicant', doctorPage)
	await capture('12-interview', studentPage)
}

test.beforeAll(() => clearEmulators())
test.afterAll(restoreSeed)

test('the first day of an empty project', async ({ browser, capture }) => {
	const [consolePage, doctorPage, studentPage] = await Promise.all([
		openConsole(browser, { account: null }),
		openApp(browser),
		openApp(browser)
	])

	for (const runStep of [
		appointModerator,
		registerMembers,
		approveMembers,
		exchangeMessages,
		discussPost,
		createClub,
		grantRecruiterRights,
		publishPosting,
		submitApplication,
		inviteToInterview
	]) {
		await test.step(runStep.name, () =>
			runStep({ consolePage, doctorPage, studentPage, capture })
		)
	}
})
