declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}

declare module '*.wasm' {
  const asset: number;
  export default asset;
}
