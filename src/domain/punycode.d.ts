declare module 'punycode.js' {
  export function toASCII(hostName: string): string;
}
