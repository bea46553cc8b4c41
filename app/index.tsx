import { Text } from 'react-native'
export default () => <Text className="text-primary">Slowleaf</Text>
