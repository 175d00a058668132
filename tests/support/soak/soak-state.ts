import { createId } from '@core/id'

import type { OutboxEntry } from '@/services/messaging/outbox-entry'

import type { TestAccount } from '../accounts'
import { createDoctors, startClient } from '../messaging'
import { type TestServerContext, createSharedServerContext } from '../server-context'
import { waitUntil } from '../wait-until'
import { type AccessLog, createAccessLog } from './access-log'

/** Only a failing run waits this long. It exceeds the outbox's longest backoff. */
export const SOAK_WAIT_TIMEOUT_MS = 90_000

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

export interface SoakState {
	context: TestServerContext
	members: SoakMember[]
	/** In the order of sending. */
	queuedMessages: QueuedMessage[]
	/** The entries that a device showed as "Not sent" when its run ended. */
	refusedEntries: OutboxEntry[]
}

export async function attachClient(member: SoakMember, client: Client) {
	member.client = client
	member.timeline = await client.viewConversation(member.permanentGroupId)
}

export function countQueuedEntries({ client }: SoakMember) {
	return client.listUnsent().filter(({ failure }) => failure === null).length
}

export async function drainOutbox(state: SoakState, member: SoakMember) {
	await waitUntil(() => countQueuedEntries(member) === 0, SOAK_WAIT_TIMEOUT_MS)
	state.refusedEntries.push(...member.client.listUnsent())
}

/** Starts the members of two groups. Each stays in one group, and joins and leaves the other. */
export async function startSoakState(clientCount: number): Promise<SoakState> {
	const context = createSharedServerContext()
	const accounts = await createDoctors(context, clientCount)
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
	await Promise.all(
		members.map(async (member, index) =>
			attachClient(member, await startClient(accounts[index]))
		)
	)
	return { context, members, queuedMessages: [], refusedEntries: [] }
}
