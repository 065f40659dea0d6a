import './services/browserBack';
import 'expo-router/entry';
