import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'
import { Platform, View } from 'react-native'
import { t } from '@/i18n'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { Text } from './Text'

interface Props {
  title: string
  mode: 'date' | 'time'
  value: Date
  maximumDate?: Date
  /** Given no date when the owner cancels. */
  onClose(picked?: Date): void
}

function AndroidDialog({ mode, value, maximumDate, onClose }: Props) {
  // Opened once: the library's component would reopen it on every render.
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_, picked) => onClose(picked),
      onDismiss: () => onClose(),
    }),
  )
  useEffect(() => {
    open()
  }, [])
  return null
}

function WheelDialog({ title, value, onClose, ...picker }: Props) {
  const [picked, setPicked] = useState(value)
  return (
    <Dialog onCancel={() => onClose()}>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <View className="items-center">
        <DateTimePicker
          display="spinner"
          value={picked}
          onValueChange={(_, date) => setPicked(date)}
          {...picker}
        />
      </View>
      <Button title={t('common:done')} onPress={() => onClose(picked)} />
      <Button
        variant="quiet"
        title={t('common:cancel')}
        onPress={() => onClose()}
      />
    </Dialog>
  )
}

/** The system's own picker. Open for as long as it is rendered. */
export const DateTimeDialog =
  Platform.OS === 'android' ? AndroidDialog : WheelDialog
