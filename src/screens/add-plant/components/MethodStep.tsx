import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import type { SpeciesId } from '@/care/vocabulary'
import { FormBody } from '@/components/FormBody'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Tap } from '@/components/ui/Tap'
import { useServices } from '@/contexts/ServicesContext'
import { t } from '@/i18n'
import { MiniScene } from '@/scene/MiniScene'
import { shadows } from '@/theme/tokens'
import type { StepProps } from '../useAddPlant'
import { StepTitle } from './StepTitle'
import { Viewfinder } from './Viewfinder'

const A_FEW_SPECIES: SpeciesId[] = ['snake-plant', 'pothos', 'peace-lily']

interface MethodProps {
  icon: IconName
  title: string
  line: string
  disabled?: boolean
  onPress(): void
  children: ReactNode
}

function Method({ icon, title, line, children, ...props }: MethodProps) {
  return (
    <Tap
      role="button"
      label={title}
      hint={line}
      className="gap-4 rounded-card bg-card p-4"
      style={shadows.card}
      {...props}
    >
      <View
        className="h-44 flex-row items-center justify-center gap-2 overflow-hidden rounded-row bg-fill"
        style={{ opacity: props.disabled ? 0.4 : 1 }}
      >
        {children}
      </View>
      <Row icon={icon} hue="primary" title={title} line={line}>
        {!props.disabled && (
          <Icon name="chevron-right" color="muted" size={24} />
        )}
      </Row>
    </Tap>
  )
}

export function MethodStep({ flow }: StepProps) {
  const { width } = useWindowDimensions()
  const { vision, isOffline } = useServices()

  async function chooseScan() {
    flow.goTo(
      (await isOffline())
        ? { name: 'species', after: 'failed' }
        : { name: 'scan' },
    )
  }

  return (
    <FormBody>
      <StepTitle>{t('plantForm:method.title')}</StepTitle>
      <View className="gap-4">
        <Method
          icon="photo-camera"
          title={t('plantForm:method.scan')}
          line={t(
            vision
              ? 'plantForm:method.scanLine'
              : 'plantForm:method.scanMissing',
          )}
          disabled={!vision}
          onPress={chooseScan}
        >
          <Viewfinder>
            <MiniScene speciesId="monstera" stage="mature" size={120} />
          </Viewfinder>
        </Method>
        <Method
          icon="grid-view"
          title={t('plantForm:method.manual')}
          line={t('plantForm:method.manualLine')}
          onPress={() => flow.goTo({ name: 'species' })}
        >
          {A_FEW_SPECIES.map((id, index) => (
            <MiniScene
              key={id}
              speciesId={id}
              stage="mature"
              size={width * (index === 1 ? 0.3 : 0.19)}
            />
          ))}
        </Method>
      </View>
    </FormBody>
  )
}
