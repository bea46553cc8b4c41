import { type ReactNode, useState } from 'react'
import { Modal, Pressable, View } from 'react-native'
import { loadSample } from '../samples/load-sample'
import { SAMPLES, type SampleName } from '../samples/sample-plants'
import { services } from '../services'
import { DevPanel } from './DevPanel'

/** The app, with a slim handle at its right edge that opens the dev tools. */
export function DevFrame({ children }: { children: ReactNode }) {
  const [isOpen, setOpen] = useState(false)
  const [isLoading, setLoading] = useState(false)

  // The app is taken down meanwhile, so that it opens the new garden afresh.
  async function load(name: SampleName) {
    setLoading(true)
    await loadSample(services, SAMPLES[name])
    setLoading(false)
    setOpen(false)
  }

  return (
    <View className="flex-1 bg-page">
      {!isLoading && children}
      <Pressable
        role="button"
        aria-label="Dev tools"
        onPress={() => setOpen(true)}
        className="absolute top-1/2 right-0 h-16 w-5 items-end justify-center"
      >
        <View className="h-10 w-1.5 rounded-l-full bg-outline opacity-50" />
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setOpen(false)}>
        <DevPanel onLoad={load} onClose={() => setOpen(false)} />
      </Modal>
    </View>
  )
}
