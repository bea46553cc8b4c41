import { type ReactNode, useReducer, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { fullDate } from '@/words/dates'
import { Gallery } from '../gallery/Gallery'
import { SAMPLES, type SampleName } from '../samples/sample-plants'
import { standIns } from '../services'
import { CONTROLS } from './controls'

function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text variant="caps" color="muted">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  )
}

interface Props {
  onLoad(sample: SampleName): void
  onClose(): void
}

export function DevPanel({ onLoad, onClose }: Props) {
  const [, redraw] = useReducer((count) => count + 1, 0)
  const [sample, setSample] = useState<SampleName | null>(null)
  const [showsGallery, setShowsGallery] = useState(false)
  const now = standIns.clock.now()

  async function run(change: () => unknown) {
    await change()
    // The app looks at permissions and the weather again on each tick.
    standIns.clock.moveDays(0)
    redraw()
  }

  return (
    <View className="flex-1 bg-page pt-16">
      <View className="flex-row items-center gap-2 px-5 pb-3">
        <Text variant="heading" className="flex-1">
          Dev tools
        </Text>
        <Button
          small
          variant="tinted"
          title={showsGallery ? 'Controls' : 'Gallery'}
          onPress={() => setShowsGallery(!showsGallery)}
        />
        <Button small title="Close" label="Close dev tools" onPress={onClose} />
      </View>
      {showsGallery ? (
        <Gallery />
      ) : (
        <ScrollView contentContainerClassName="gap-4 px-5 pb-12">
          <Text color="muted">{`${fullDate(now.day)}, ${now.time}`}</Text>
          <Group title="Garden">
            {(Object.keys(SAMPLES) as SampleName[]).map((name) => (
              <Button
                key={name}
                small
                variant="tinted"
                title={name}
                label={`Garden: ${name}`}
                onPress={() => setSample(name)}
              />
            ))}
            {sample && (
              <Button
                small
                variant="danger"
                title={`Replace all data with “${sample}”`}
                onPress={() => onLoad(sample)}
              />
            )}
          </Group>
          {Object.entries(CONTROLS).map(([title, controls]) => (
            <Group key={title} title={title}>
              {controls.map((control) => (
                <Button
                  key={control.label}
                  small
                  repeats
                  variant={control.isOn?.() ? 'primary' : 'tinted'}
                  title={control.label}
                  label={`${title}: ${control.label}`}
                  onPress={() => run(control.run)}
                />
              ))}
            </Group>
          ))}
        </ScrollView>
      )}
    </View>
  )
}
