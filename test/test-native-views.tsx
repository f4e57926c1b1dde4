import { Text, TextInput } from 'react-native';

export const testNativeViews = {
  datePickerPresentation: 'inline',
  DatePicker: ({ value, onChange }) => <TextInput aria-label="Date" value={value} onChangeText={onChange} />,
  PdfViewer: ({ uri, onError }) => (
    <Text testID="pdf-viewer" onError={onError}>
      {uri}
    </Text>
  ),
  useFontScale: () => 1,
};
