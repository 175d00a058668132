import { deleteApp } from 'firebase-admin/app'

import type { PushPayload } from '@core/notifications/notification'

import type { Mail, ServerContext } from '@functions/platform/context'

import { clearEmulators } from '@dev/backend/reset-to-seed'
import { createTestProjectId } from '@dev/indexes/test-projects'
import { DEV_PROJECT_ID } from '@dev/project-id'
import { createDevServerContext } from '@dev/server-context'

import { registerCleanup } from './cleanup'

export interface TestServerContext extends ServerContext {
	projectId: string
	/** What handlers called with this context have sent, oldest first. */
	sentMails: Mail[]
	sentPushes: { userId: string; payload: PushPayload }[]
	/** Stops the clock at `time`, in epoch milliseconds or ISO 8601. Until then it is the real clock. */
	setTime(time: number | string): void
	/** Stops the clock `durationMs` after its current time. */
	advanceTime(durationMs: number): void
}

const openProjectIds = new Set<string>()
const clearedProjectIds: string[] = []

/** The emulator takes about 100 ms to create a project and 5 ms to clear one, so a file reuses them. */
function acquireProjectId() {
	const projectId = clearedProjectIds.pop() ?? createTestProjectId()
	// Cleanups run newest first, so the project's clients have closed by then.
	registerCleanup(async () => {
		await clearEmulators(projectId)
		clearedProjectIds.push(projectId)
	})
	return projectId
}

function openProject(projectId: string) {
	const context = createDevServerContext({ projectId })
	// Contexts of one project share an Admin app, which the first of them closes.
	if (!openProjectIds.has(projectId)) {
		openProjectIds.add(projectId)
		registerCleanup(async () => {
			openProjectIds.delete(projectId)
			await Promise.all([context.firestore.terminate(), deleteApp(context.auth.app)])
		})
	}
	return context
}

function createContext(projectId: string): TestServerContext {
	const devContext = openProject(projectId)
	const sentMails: TestServerContext['sentMails'] = []
	const sentPushes: TestServerContext['sentPushes'] = []
	let fixedTime: number | null = null

	function getTime() {
		return fixedTime ?? Date.now()
	}

	return {
		...devContext,
		projectId,
		sentMails,
		sentPushes,
		mailer: {
			async sendMail(mail) {
				sentMails.push(mail)
			}
		},
		pushSender: {
			send(userId, payload) {
				sentPushes.push({ userId, payload })
				return devContext.pushSender.send(userId, payload)
			}
		},
		getTime,
		setTime(time) {
			fixedTime = new Date(time).getTime()
		},
		advanceTime(durationMs) {
			fixedTime = getTime() + durationMs
		}
	}
}

/** An empty project of the test's own. No trigger fires in it, and no device can reach it. */
export function createServerContext() {
	return createContext(acquireProjectId())
}

/** The project that devices, callables and triggers use. It holds other tests' data too. */
export function createSharedServerContext() {
	return createContext(DEV_PROJECT_ID)
}
