import { waitForDelay } from '@core/async/timers'

import { replaceDevice } from '../accounts'
import type { DeviceNetwork } from '../device/device-network'
import { createAccessLog } from './access-log'
import {
	type SoakMember,
	type SoakState,
	attachClient,
	drainOutbox,
	startSoakClient
} from './soak-state'

const FAULT_DURATION_MS = 800
/** Long enough for a request to leave the device, and usually too short for its response. */
const IN_FLIGHT_DELAY_MS = 15

/** Other members keep sending while the fault lasts. */
function defineNetworkFault(startFault: (network: DeviceNetwork) => void) {
	return (_: SoakState, { client }: SoakMember) => {
		const { network } = client.device
		startFault(network)
		setTimeout(() => network.setAirplaneMode(false), FAULT_DURATION_MS)
	}
}

async function dropConnections(_: SoakState, { client }: SoakMember) {
	await waitForDelay(IN_FLIGHT_DELAY_MS)
	client.device.network.firestore.dropConnections()
	client.device.network.functions.dropConnections()
}

async function restartApp(_: SoakState, member: SoakMember) {
	await waitForDelay(IN_FLIGHT_DELAY_MS)
	await attachClient(member, await member.client.restart())
}

/** A replaced device erases its outbox, so only the messages to the member are still in flight. */
async function changeDevice(state: SoakState, member: SoakMember) {
	await drainOutbox(state, member)
	const oldDevice = member.devices.at(-1)
	const startedAt = Date.now()
	const account = await replaceDevice(oldDevice.account)
	const activity = createAccessLog(false)
	oldDevice.activity.toggleAccess(startedAt)
	activity.toggleAccess(startedAt)
	member.devices.push({ account, activity })
	await attachClient(member, await startSoakClient(state, account))
}

/** Changes the sender's membership where it can, so that the change races with their message. */
function defineMembershipChange(isJoin: boolean) {
	return async ({ members }: SoakState, sender: SoakMember) => {
		const member =
			[sender, ...members].find(
				({ temporaryMembership }) => temporaryMembership.isGranted() !== isJoin
			) ?? sender
		const { id: userId, temporaryGroupId: conversationId, temporaryMembership } = member
		const manager = members.find(({ permanentGroupId }) => permanentGroupId === conversationId)
		const { callApi } = manager.client.account
		const startedAt = Date.now()
		await (temporaryMembership.isGranted()
			? callApi('removeGroupMember', { conversationId, userId })
			: callApi('addGroupMembers', { conversationId, userIds: [userId] }))
		temporaryMembership.toggleAccess(startedAt)
	}
}

/** Each takes the soak's state and the member who has just queued a message. */
export const SOAK_EVENTS = {
	dropConnections,
	loseWriteResponses: defineNetworkFault(({ firestore }) =>
		firestore.loseResponses(/ciphertext/)
	),
	loseAllResponses: defineNetworkFault(({ firestore, functions }) => {
		firestore.loseResponses()
		functions.loseResponses()
	}),
	refuseConnections: defineNetworkFault(network => network.setReachable(false)),
	enableAirplaneMode: defineNetworkFault(network => network.setAirplaneMode(true)),
	restartApp,
	changeDevice,
	addGroupMember: defineMembershipChange(true),
	removeGroupMember: defineMembershipChange(false)
}

export type SoakEventName = keyof typeof SOAK_EVENTS
