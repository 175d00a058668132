import { arrangeComments, getCommentPosition } from './comment'

function buildComment(id, createdAt, { repliedComment = null, status = 'visible' } = {}) {
	return { ...getCommentPosition(id, createdAt, repliedComment), status }
}

describe('arrangeComments', () => {
	it('puts a late reply under its comment', () => {
		const first = buildComment('first', 1)
		const second = buildComment('second', 2)
		const reply = buildComment('reply', 3, { repliedComment: first })

		expect(arrangeComments([second, reply, first])).toEqual([first, reply, second])
	})

	it('keeps a placeholder only while it has a reply', () => {
		const answered = buildComment('answered', 1, { status: 'deleted' })
		const reply = buildComment('reply', 2, { repliedComment: answered })
		const unanswered = buildComment('unanswered', 3, { status: 'blocked' })

		expect(arrangeComments([answered, reply, unanswered])).toEqual([answered, reply])
	})
})
