import { layOutRows } from './timeline-layout'

function createRow(id, localTime, senderId = 'peer') {
	return {
		type: 'message',
		id,
		senderId,
		sentAt: new Date(localTime).getTime(),
		isOwn: senderId === 'self',
		isFirstOfRun: true
	}
}

function getPosition({ id, sentAt }) {
	return { id, time: sentAt }
}

describe('layOutRows', () => {
	it('starts each local day with a separator', () => {
		const rows = [
			createRow('a', '2027-01-08T09:00'),
			createRow('b', '2027-01-08T23:59'),
			createRow('c', '2027-01-09T00:00')
		]

		expect(layOutRows(rows, null).map(({ type }) => type)).toEqual([
			'day',
			'message',
			'message',
			'day',
			'message'
		])
	})

	it('starts a run when the sender changes', () => {
		const rows = [
			createRow('a', '2027-01-08T09:00'),
			createRow('b', '2027-01-08T09:01'),
			createRow('c', '2027-01-08T09:02', 'self')
		]

		expect(
			layOutRows(rows, null)
				.slice(1)
				.map(({ isFirstOfRun }) => isFirstOfRun)
		).toEqual([true, false, true])
	})

	it('puts the unread marker between two messages with the same timestamp', () => {
		const rows = [createRow('a', '2027-01-08T09:00'), createRow('b', '2027-01-08T09:00')]
		const range = { after: getPosition(rows[0]), until: getPosition(rows[1]), listedCount: 0 }

		expect(layOutRows(rows, range).slice(1)).toMatchObject([
			{ id: 'a' },
			{ type: 'unread', count: 1 },
			{ id: 'b' }
		])
	})

	it('marks no message that arrived after the timeline opened', () => {
		const rows = [createRow('a', '2027-01-08T09:00'), createRow('b', '2027-01-08T09:05')]
		const range = { after: getPosition(rows[0]), until: getPosition(rows[0]), listedCount: 0 }

		expect(layOutRows(rows, range).map(({ type }) => type)).not.toContain('unread')
	})
})
