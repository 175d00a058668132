import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, StatusView } from '@/components/ui'

interface ErrorBoundaryState {
	hasError: boolean
}

function CrashView({ onRetry }: { onRetry: () => void }): ReactElement {
	const { t } = useTranslation()
	return (
		<StatusView
			icon={TriangleAlert}
			tone='danger'
			title={t('crash.title')}
			message={t('crash.message')}
			actions={<Button label={t('retry')} onPress={onRetry} />}
		/>
	)
}

/** Replaces a subtree that threw while rendering with a screen that offers to mount it again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
	state: ErrorBoundaryState = { hasError: false }

	static getDerivedStateFromError(): ErrorBoundaryState {
		return { hasError: true }
	}

	render(): ReactNode {
		if (!this.state.hasError) return this.props.children
		return <CrashView onRetry={() => this.setState({ hasError: false })} />
	}
}
