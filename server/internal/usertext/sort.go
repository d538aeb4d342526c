package usertext

import (
	"slices"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
)

// SortByName sorts in Unicode collation order, and keeps the order of equal names. A database with
// the C or C.UTF-8 locale would sort "Álvaro" after "Zoe".
func SortByName[T any](items []T, getName func(T) string) {
	collator := collate.New(language.Und)
	slices.SortStableFunc(items, func(first, second T) int { return collator.CompareString(getName(first), getName(second)) })
}
