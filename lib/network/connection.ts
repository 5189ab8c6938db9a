/** `wifi` stands for every connection that is not cellular. */
export type Connection = 'wifi' | 'cellular' | 'offline';
