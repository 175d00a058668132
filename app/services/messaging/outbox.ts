import { type StoreApi, createStore } from 'zustand/vanilla'

import { toApiError } from '@core/api/api-error'
import { createSerialQueue } from '@core/async/serial-queue'

import { assertNetworkConnected } from '../connection/connection.service'
import { retryWithBackoff } from '../connection/retry-with-backoff'
import { discardStagedUpload, uploadStagedFile } from '../media/upload.service'
import type { Session } from '../session/session'
import {
	type OutboxEntry,
	readOutboxEntries,
	removeOutboxEntry,
	writeOutboxEntry
} from './outbox-entry'

export type OutgoingMessage = Omit<OutboxEntry, 'sequenceNumber' | 'createdAt' | 'failure'>

const DELIVERED_ENTRY_LIFETIME_MS = 5000

interface OutboxState {
	/** Unsent entries, oldest first. */
	entries: OutboxEntry[]
	/** A write is acknowledged before a listener has its row. A timeline shows these in between. */
	deliveredEntries: OutboxEntry[]
}

export interface Outbox {
	store: StoreApi<OutboxState>
	/** The uploaded fraction of each image, by entry id. */
	uploadProgress: StoreApi<Partial<Record<string, number>>>
	/** Resolves once the message is on disk. Messages keep the order of the calls, however long each takes to prepare. */
	enqueueMessage(prepareMessage: () => Promise<OutgoingMessage>): Promise<void>
	/** Moves a failed entry to the end of the queue. */
	retryEntry(entry: OutboxEntry): Promise<void>
	discardEntry(entry: OutboxEntry): Promise<void>
}

/** `deliverEntry` makes one attempt, and must succeed without effect for an entry that was already delivered. */
export async function openOutbox(
	session: Session,
	deliverEntry: (entry: OutboxEntry) => Promise<void>
): Promise<Outbox> {
	const { connection, signal, storage } = session
	const storedEntries = await readOutboxEntries(storage)
	const store = createStore<OutboxState>(() => ({ entries: storedEntries, deliveredEntries: [] }))
	const uploadProgress: Outbox['uploadProgress'] = createStore(() => ({}))
	const deliveryControllers = new Map<OutboxEntry, AbortController>()
	const enqueueOperation = createSerialQueue()
	let lastSequenceNumber = storedEntries.at(-1)?.sequenceNumber ?? 0
	let deliveredEntriesTimer: ReturnType<typeof setTimeout> | undefined

	function listOtherEntries(entryId: string): OutboxEntry[] {
		return store.getState().entries.filter(({ id }) => id !== entryId)
	}

	async function eraseEntry({ id, upload }: OutboxEntry): Promise<void> {
		await removeOutboxEntry(storage, id)
		if (upload) await discardStagedUpload(session, upload)
	}

	function completeEntry(entry: OutboxEntry): Promise<void> {
		clearTimeout(deliveredEntriesTimer)
		deliveredEntriesTimer = setTimeout(
			() => store.setState({ deliveredEntries: [] }),
			DELIVERED_ENTRY_LIFETIME_MS
		)
		store.setState(({ deliveredEntries }) => ({
			entries: listOtherEntries(entry.id),
			deliveredEntries: [...deliveredEntries, entry]
		}))
		return eraseEntry(entry)
	}

	function failEntry(entry: OutboxEntry, error: unknown): Promise<void> {
		const { code, parameters } = toApiError(error)
		const failedEntry = { ...entry, failure: { code, parameters } }
		store.setState(({ entries }) => ({
			entries: entries.map(other => (other === entry ? failedEntry : other))
		}))
		return writeOutboxEntry(storage, failedEntry)
	}

	async function attemptDelivery(entry: OutboxEntry, deliverySignal: AbortSignal): Promise<void> {
		assertNetworkConnected(connection)
		if (entry.upload) {
			await uploadStagedFile(session, entry.upload, {
				signal: deliverySignal,
				onProgress: fraction => uploadProgress.setState({ [entry.id]: fraction })
			})
		}
		if (!deliverySignal.aborted) await deliverEntry(entry)
	}

	function runEntry(entry: OutboxEntry): void {
		const controller = new AbortController()
		const deliverySignal = controller.signal
		deliveryControllers.set(entry, controller)
		retryWithBackoff(() => attemptDelivery(entry, deliverySignal), {
			connection,
			signal: deliverySignal
		})
			.then(
				() => (deliverySignal.aborted ? undefined : completeEntry(entry)),
				error => (deliverySignal.aborted ? undefined : failEntry(entry, error))
			)
			// The entry is then still queued on disk, and the next start settles it.
			.catch(error => console.warn(`Saving the outcome of entryId=${entry.id} failed`, error))
			.finally(() => deliveryControllers.delete(entry))
	}

	async function appendEntry(message: OutgoingMessage): Promise<void> {
		const entry = {
			...message,
			sequenceNumber: ++lastSequenceNumber,
			createdAt: Date.now(),
			failure: null
		}
		await writeOutboxEntry(storage, entry)
		store.setState({ entries: [...listOtherEntries(entry.id), entry] })
	}

	/** An entry starts when no earlier one is queued for any of its conversations. */
	function startReadyEntries(): void {
		const busyConversationIds = new Set<string>()
		for (const entry of store.getState().entries.filter(({ failure }) => failure === null)) {
			const isReady = entry.conversationIds.every(id => !busyConversationIds.has(id))
			if (isReady && !deliveryControllers.has(entry) && !signal.aborted) runEntry(entry)
			entry.conversationIds.forEach(id => busyConversationIds.add(id))
		}
	}

	signal.addEventListener('abort', () => {
		clearTimeout(deliveredEntriesTimer)
		deliveryControllers.forEach(controller => controller.abort())
	})
	store.subscribe(startReadyEntries)
	startReadyEntries()

	return {
		store,
		uploadProgress,
		discardEntry(entry) {
			deliveryControllers.get(entry)?.abort()
			store.setState({ entries: listOtherEntries(entry.id) })
			return eraseEntry(entry)
		},
		enqueueMessage: prepareMessage =>
			enqueueOperation(async () => appendEntry(await prepareMessage())),
		retryEntry: entry => enqueueOperation(() => appendEntry(entry))
	}
}
