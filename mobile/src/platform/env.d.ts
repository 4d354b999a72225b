// react-native-dotenv replaces these imports with literals; see mobile/.env.example.
declare module '@env' {
  export const SERVER_URL: string | undefined;
  export const MAPBOX_ACCESS_TOKEN: string | undefined;
}
