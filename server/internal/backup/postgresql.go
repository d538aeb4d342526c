package backup

import (
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/url"
	"os"
	"os/exec"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// libpqParameters are the parameters of DATABASE_URL that PostgreSQL's tools receive. They refuse
// those that only pgx knows, such as pool_max_conns.
var libpqParameters = []string{
	"host", "port", "user", "dbname", "service", "passfile", "options", "connect_timeout", "target_session_attrs",
	"sslmode", "sslrootcert", "sslcert", "sslkey", "sslsni", "sslnegotiation", "channel_binding",
}

func dumpDatabase(ctx context.Context, databaseURL, snapshotID string, output io.Writer) error {
	command, err := buildToolCommand(ctx, databaseURL, "pg_dump", "--format=custom", "--snapshot="+snapshotID,
		"--exclude-table-data=sign_in_states", "--exclude-table-data=river_job", "--exclude-table-data=river_leader")
	if err != nil {
		return err
	}
	command.Stdout = output
	return runTool(command)
}

func loadDump(ctx context.Context, databaseURL string, dump io.Reader) error {
	command, err := buildToolCommand(ctx, databaseURL, "pg_restore",
		"--single-transaction", "--no-owner", "--no-privileges", "--no-comments", "--no-tablespaces")
	if err != nil {
		return err
	}
	command.Stdin = dump
	return runTool(command)
}

// buildToolCommand passes the password in the environment, because every user of the machine can
// read a command line.
func buildToolCommand(ctx context.Context, databaseURL, toolName string, arguments ...string) (*exec.Cmd, error) {
	connectionConfig, configError := pgconn.ParseConfig(databaseURL)
	toolURL, urlError := url.Parse(databaseURL)
	if configError != nil || urlError != nil || toolURL.Scheme == "" {
		return nil, errors.New("backup and restore need DATABASE_URL in the form postgres://user:password@host/database")
	}
	toolURL.User = url.User(connectionConfig.User)
	query := toolURL.Query()
	maps.DeleteFunc(query, func(name string, _ []string) bool { return !slices.Contains(libpqParameters, name) })
	// libpq does not decode + as a space.
	toolURL.RawQuery = strings.ReplaceAll(query.Encode(), "+", "%20")

	command := exec.CommandContext(ctx, toolName, append(arguments, "--no-password", "--dbname="+toolURL.String())...)
	if command.Err != nil {
		return nil, fmt.Errorf("install PostgreSQL's client tools: %w", command.Err)
	}
	command.Env = append(os.Environ(), "PGPASSWORD="+connectionConfig.Password)
	return command, nil
}

func runTool(command *exec.Cmd) error {
	var errorOutput strings.Builder
	command.Stderr = &errorOutput
	if err := command.Run(); err != nil {
		return fmt.Errorf("%s: %w: %s", command.Args[0], err, strings.TrimSpace(errorOutput.String()))
	}
	return nil
}
