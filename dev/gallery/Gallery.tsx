import { type ComponentProps, type ReactNode, useState } from 'react'
import {
  Pressable,
  ScrollView,
  Text,
  useWindowDimensions,
  View,
} from 'react-native'
import { SPECIES_IDS, STAGES } from '@/care/vocabulary'
import { GrowthScene } from '@/scene/GrowthScene'
import { MiniScene } from '@/scene/MiniScene'
import { SKIES, skyName } from './skies'

type Look = Omit<
  ComponentProps<typeof GrowthScene>,
  'label' | 'width' | 'height' | 'insets'
>

const FIRST_LOOK: Look = {
  speciesId: 'monstera',
  stage: 'sprouting',
  stageProgress: 0,
  sky: { condition: 'clear', isDaylight: true },
  wateredToday: false,
  needsAttention: false,
  moving: true,
}
const PROGRESS_STEPS = [0, 20, 50, 100]
const SWITCHES = [
  ['wateredToday', 'Watered'],
  ['needsAttention', 'Needs attention'],
  ['moving', 'Moving'],
] as const
const NO_INSETS = { top: 0, bottom: 0 }

/** Every plant and sky. A tap shows one at full size at the top. */
export function Gallery() {
  const { width } = useWindowDimensions()
  const [look, setLook] = useState(FIRST_LOOK)
  const show = (change: Partial<Look>) => () => setLook({ ...look, ...change })
  const sizeFor = (columns: number) => Math.floor(width / columns) - 8

  return (
    <View className="flex-1 bg-page">
      <GrowthScene
        {...look}
        label="Chosen scene"
        width={width}
        height={420}
        insets={{ top: 100, bottom: 40 }}
      />
      <ScrollView contentContainerClassName="pt-1 pb-10">
        <Row>
          {PROGRESS_STEPS.map((stageProgress) => (
            <Chip
              key={stageProgress}
              label={`${stageProgress}%`}
              isOn={look.stageProgress === stageProgress}
              onPress={show({ stageProgress })}
            />
          ))}
        </Row>
        <Row>
          {SWITCHES.map(([name, label]) => (
            <Chip
              key={name}
              label={label}
              isOn={look[name]}
              onPress={show({ [name]: !look[name] })}
            />
          ))}
        </Row>
        {SPECIES_IDS.map((speciesId) => (
          <Row key={speciesId}>
            {STAGES.map((stage) => (
              <Pressable
                key={stage}
                role="button"
                aria-label={`${speciesId}-${stage}`}
                onPress={show({ speciesId, stage })}
              >
                <MiniScene
                  speciesId={speciesId}
                  stage={stage}
                  size={sizeFor(STAGES.length)}
                  needsAttention={look.needsAttention}
                />
              </Pressable>
            ))}
          </Row>
        ))}
        <Row>
          {SKIES.map((sky) => (
            <Pressable
              key={skyName(sky)}
              role="button"
              aria-label={skyName(sky)}
              onPress={show({ sky })}
            >
              <GrowthScene
                {...FIRST_LOOK}
                stage="rooting"
                sky={sky}
                label={skyName(sky)}
                moving={false}
                width={sizeFor(4)}
                height={sizeFor(4)}
                insets={NO_INSETS}
              />
            </Pressable>
          ))}
        </Row>
      </ScrollView>
    </View>
  )
}

const Row = ({ children }: { children: ReactNode }) => (
  <View className="flex-row flex-wrap justify-center gap-1 pt-1">
    {children}
  </View>
)

interface ChipProps {
  label: string
  isOn: boolean
  onPress(): void
}

const Chip = ({ label, isOn, onPress }: ChipProps) => (
  <Pressable
    role="button"
    aria-selected={isOn}
    onPress={onPress}
    className={`h-11 justify-center rounded-full px-4 ${isOn ? 'bg-primary' : 'bg-fill'}`}
  >
    <Text className={isOn ? 'text-on-primary' : 'text-ink'}>{label}</Text>
  </Pressable>
)
