export interface Service {
	stop(): Promise<void>
}

export interface ServiceGroup extends Service {
	add(service: Service): void
}

/** Stops its services in reverse order of addition. Repeated `stop` calls share one shutdown. */
export function createServiceGroup(): ServiceGroup {
	const services: Service[] = []
	let shutdown: Promise<void> | undefined

	async function stopServices(): Promise<void> {
		while (services.length > 0) {
			await services.pop()?.stop().catch(console.error)
		}
	}

	return {
		add(service) {
			services.push(service)
		},
		stop() {
			shutdown ??= stopServices()
			return shutdown
		}
	}
}
