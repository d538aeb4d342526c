package systemtest

import (
	"context"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"porchlight/server/internal/database/databasetest"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 20 * time.Millisecond
)

// binaryPath is the release build, outside the checkout.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "porchlight-binary-")
	if err != nil {
		log.Fatalf("create directory for the binary: %v", err)
	}
	defer func() { _ = os.RemoveAll(directory) }()
	binaryPath = filepath.Join(directory, "porchlight")
	build := exec.CommandContext(context.Background(), "go", "build", "-buildvcs=false", "-o", binaryPath, "porchlight/server/cmd/porchlight")
	build.Env = append(os.Environ(), "CGO_ENABLED=0")
	if output, err := build.CombinedOutput(); err != nil {
		log.Panicf("build the binary: %v\n%s", err, output)
	}
	databasetest.Run(m)
}
