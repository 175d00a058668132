import { CircleAlert, CircleCheck } from 'lucide-react'
import type { ReactElement } from 'react'
import { Toaster } from 'sonner'

/** Beside the sidebar, where a toast covers neither Sign out, the next applicant's name nor a decision button. */
export function Toasts(): ReactElement {
	return (
		<Toaster
			position='bottom-left'
			className='lg:!ml-[250px]'
			icons={{
				success: <CircleCheck size={18} className='text-success' />,
				error: <CircleAlert size={18} className='text-danger' />
			}}
			toastOptions={{
				unstyled: true,
				className:
					'flex w-full items-center gap-2.5 rounded-card border bg-surface px-4 py-3 font-sans text-secondary font-semibold shadow-lg'
			}}
		/>
	)
}
