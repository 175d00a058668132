import { createId } from '@core/id'

import type { OutboxEntry } from '@/services/messaging/outbox-entry'

import { type TestAccount, createDoctors } from '../accounts'
import { startClient } from '../messaging'
import { createTestDevice } from '../test-device'
import { waitUntil } from '../wait-until'
import { type AccessLog, createAccessLog } from './access-log'
import { type SoakBackend, startSoakBackend } from './soak-backend'

/** Only a failing run waits this long. It covers Firestore's reconnection and then the outbox's backoff. */
export const SOAK_WAIT_TIMEOUT_MS = 180_000

type Client = Awaited<ReturnType<typeof startClient>>

export interface SoakDevice {
	account: TestAccount
	activity: AccessLog
}

export interface SoakMember {
	id: string
	/** Oldest first. `client` runs on the last. */
	devices: SoakDevice[]
	client: Client
	permanentGroupId: string
	/** The permanent group's timeline, which stays open through the faults. */
	timeline: Awaited<ReturnType<Client['viewConversation']>>
	temporaryGroupId: string
	temporaryMembership: AccessLog
}

export interface QueuedMessage {
	id: string
	text: string
	sender: SoakMember
	conversationIds: string[]
	queuedAt: number
}

export interface SoakState extends SoakBackend {
	members: SoakMember[]
	/** In the order of sending. */
	queuedMessages: QueuedMessage[]
	/** The entries that a device showed as "Not sent" when its run ended. */
	refusedEntries: OutboxEntry[]
}

export async function startSoakClient(backend: SoakBackend, account: TestAccount) {
	const device = await createTestDevice(backend)
	await device.signIn(account)
	return startClient(account, device)
}

export async function attachClient(member: SoakMember, client: Client) {
	member.client = client
	member.timeline = await client.viewConversation(member.permanentGroupId)
}

export function waitForQueueLength({ id, client }: SoakMember, maxEntryCount: number) {
	return waitUntil(() => {
		const entries = client.listUnsent().filter(({ failure }) => failure === null)
		if (entries.length <= maxEntryCount) return
		const { connection, signal } = client.messenger.session
		const details = { ...connection.getState(), isSignedOut: signal.aborted, entry: entries[0] }
		throw new Error(`The outbox of userId=${id} is blocked: ${JSON.stringify(details)}`)
	}, SOAK_WAIT_TIMEOUT_MS)
}

export async function drainOutbox(state: SoakState, member: SoakMember) {
	await waitForQueueLength(member, 0)
	state.refusedEntries.push(...member.client.listUnsent())
}

/** Starts the members of two groups. Each stays in one group, and joins and leaves the other. */
export async function startSoakState(clientCount: number): Promise<SoakState> {
	const backend = await startSoakBackend()
	const accounts = await createDoctors(backend.context, clientCount)
	const groupIds = [createId(), createId()]
	const members = accounts.map((account, index) => ({
		id: account.id,
		devices: [{ account, activity: createAccessLog(true) }],
		permanentGroupId: groupIds[index % 2],
		temporaryGroupId: groupIds[(index + 1) % 2],
		temporaryMembership: createAccessLog(index < clientCount / 2)
	})) as SoakMember[]

	for (const [index, conversationId] of groupIds.entries()) {
		const userIds = members
			.filter(
				({ permanentGroupId, temporaryMembership }) =>
					permanentGroupId === conversationId || temporaryMembership.isGranted()
			)
			.map(({ id }) => id)
		await accounts[index].callApi('createGroup', { conversationId, title: 'Soak', userIds })
	}
	for (const [index, account] of accounts.entries()) {
		for (const { id: peerId } of accounts.slice(index + 1))
			await account.callApi('openConversation', { peerId, whisperTtlSec: null })
	}
	for (const [index, member] of members.entries())
		await attachClient(member, await startSoakClient(backend, accounts[index]))
	return { ...backend, members, queuedMessages: [], refusedEntries: [] }
}
