import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ indicator: { flex: 1 } });
