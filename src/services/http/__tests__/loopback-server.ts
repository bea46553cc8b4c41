import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { runInThisContext } from 'node:vm'

// jest-expo's `fetch` is a stub, so take Node's from outside Jest's sandbox.
globalThis.fetch = runInThisContext('fetch')

const servers = []

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections()
    server.close()
  }
})

/** A real server for one test. It keeps the requests that it was sent. */
export async function serve(answer) {
  const requests = []
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request
    requests.push({ method, url, headers, body: await text(request) })
    answer(response)
  })
  servers.push(server)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return { address: `http://127.0.0.1:${server.address().port}`, requests }
}

export const json =
  (body, status = 200) =>
  (response) =>
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body))

export const signInPage = (response) => response.end('<h1>Hotel Wi-Fi</h1>')

export const hangUp = (response) => response.destroy()

export const noDeadline = () => new AbortController().signal
