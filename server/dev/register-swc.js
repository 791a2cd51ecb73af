// Preloaded with `node --import`, so that Node runs the decorated sources without a build.
process.env.SWCRC = 'true';
await import('@swc-node/register/esm-register');
