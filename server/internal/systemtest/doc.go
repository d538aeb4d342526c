// Package systemtest tests the production binary as a process, with real PostgreSQL, SMTP and Caddy
// on loopback. Its tests run on Linux.
package systemtest
