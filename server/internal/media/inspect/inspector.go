package inspect

import (
	"context"
	"fmt"

	"golang.org/x/sync/semaphore"
)

const (
	// MaxPixelCount admits the 50-megapixel cameras of current phones.
	MaxPixelCount = 52_000_000
	// maxConcurrentDecodes applies to small files; one of MaxPixelCount pixels decodes alone.
	maxConcurrentDecodes = 4
)

// Inspector runs the inspections that load a whole file, within a shared memory budget.
type Inspector struct {
	pixelBudget *semaphore.Weighted
}

// NewInspector returns an Inspector. A process needs one.
func NewInspector() *Inspector {
	return &Inspector{pixelBudget: semaphore.NewWeighted(MaxPixelCount)}
}

// reservePixels blocks until pixelCount fits in the budget.
func (i *Inspector) reservePixels(ctx context.Context, pixelCount int64) (release func(), err error) {
	weight := max(pixelCount, MaxPixelCount/maxConcurrentDecodes)
	if err := i.pixelBudget.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("reserve %d pixels for decoding: %w", weight, err)
	}
	return func() { i.pixelBudget.Release(weight) }, nil
}
