// Usage: serveDirectory.ts <directory> <port>
import express from 'express';

const [directory, port] = process.argv.slice(2);
if (!directory || !port) throw new Error('Expected the arguments <directory> <port>');

express().use(express.static(directory)).listen(Number(port), '127.0.0.1');
