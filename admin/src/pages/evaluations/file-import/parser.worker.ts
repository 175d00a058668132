import { type ParseRequest, parseEvaluationFile } from './parse-evaluation-file'

addEventListener('message', ({ data }: MessageEvent<ParseRequest>) => {
	// A rejection would not reach the page. `reportError` raises the worker's `error` event.
	parseEvaluationFile(data).then(parsedFile => postMessage(parsedFile), reportError)
})
