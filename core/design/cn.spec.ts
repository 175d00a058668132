import { cn } from './cn'

it('keeps a text size beside a text colour', () => {
	expect(cn('text-caption', 'text-danger')).toBe('text-caption text-danger')
})

it('lets a later radius replace an earlier one', () => {
	expect(cn('rounded-card', 'rounded-full')).toBe('rounded-full')
})
